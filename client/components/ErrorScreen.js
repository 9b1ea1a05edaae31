import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../constants/theme";
import EmptyState from "./EmptyState";
import ScrollContent from "./ScrollContent";

const ErrorScreen = ({ title, message, onRetry, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollContent>
        <EmptyState
          icon="cloudy-night-outline"
          title={title}
          message={message}
          actionLabel="Try again"
          onAction={onRetry}
        />
        {children}
      </ScrollContent>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});

export default ErrorScreen;
