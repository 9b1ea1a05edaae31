import { PortalProvider } from "@gorhom/portal";
import { BlurTargetView } from "expo-blur";
import { createContext, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useOverlayStore } from "../stores/overlayStore";
import ToastHost from "./ToastHost";

/** The ref of the view that Android blurs behind a dialog. */
export const BlurTargetContext = createContext(null);

/** Draws sheets, dialogs and toasts above `children` in the same view hierarchy, so the lock hides them too. */
const OverlayHost = ({ children }) => {
  const blurTargetRef = useRef(null);
  const hasOverlay = useOverlayStore((state) => state.overlayIds.length > 0);

  return (
    <BlurTargetContext value={blurTargetRef}>
      <PortalProvider>
        <BlurTargetView ref={blurTargetRef} style={styles.fill}>
          {/* Without `collapsable`, each change of aria-hidden would reparent the native navigator. */}
          <View
            collapsable={false}
            aria-hidden={hasOverlay}
            style={styles.fill}
          >
            {children}
          </View>
        </BlurTargetView>
      </PortalProvider>
      <ToastHost />
    </BlurTargetContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default OverlayHost;
