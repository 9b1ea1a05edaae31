export const createViewCaptureService = () => ({});
