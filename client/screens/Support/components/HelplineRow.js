import { StyleSheet, View } from "react-native";
import { FieldError, ListRow } from "../../../components";
import { spacing } from "../../../constants/theme";
import { usePhoneCall } from "../usePhoneCall";

const HelplineRow = ({ helpline: { name, number, description } }) => {
  const { startCall, error } = usePhoneCall(number);
  return (
    <>
      <ListRow
        icon="call"
        color="secondary"
        title={name}
        value={number}
        description={description}
        label={`Call ${name}, ${number}. ${description}`}
        onPress={startCall}
      />
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default HelplineRow;
