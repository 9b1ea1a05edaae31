/** Keyed by authentication outcome. A cancelled prompt needs no message. */
export const FAILURE_MESSAGES = {
  failed: "That didn't work. Try again, or use your phone's passcode.",
  lockout:
    "Too many tries. Lock your phone, open it with its passcode, then try again.",
};
