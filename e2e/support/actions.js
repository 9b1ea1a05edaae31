/** Locates a control by `role` and accessible `name`. A string `name` must match whole. */
export const getControl = (page, name, role = "button") =>
  page.getByRole(role, { name, exact: true });

export const pressControl = (page, name, role) =>
  getControl(page, name, role).click();

export const openTab = (page, name) => pressControl(page, name, "tab");

/** Locates visible text. A covered screen stays in the DOM, so hidden matches are excluded. */
export const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const setFakeMode = (page, name, mode) =>
  page.evaluate(
    (parameters) => window.morrowDev.setMode(...parameters),
    [name, mode],
  );

/** react-native-web derives `AppState` from the document's visibility. */
export const setAppVisibility = (page, isVisible) =>
  page.evaluate(
    (visibilityState) => {
      Object.defineProperty(document, "visibilityState", {
        configurable: true,
        value: visibilityState,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    isVisible ? "visible" : "hidden",
  );
