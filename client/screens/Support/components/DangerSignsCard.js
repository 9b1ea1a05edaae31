import { StyleSheet } from "react-native";
import { AppText, Button, Card, FieldError, Stack } from "../../../components";
import { usePhoneCall } from "../usePhoneCall";

const DANGER_SIGNS = [
  "A seizure or fit",
  "Seeing or hearing things that aren't there",
  "Confusion, unsteadiness or vision problems",
  "Fever or a racing heart",
  "Severe shaking or repeated vomiting",
];

const EmergencyCallButton = ({ number }) => {
  const { startCall, error } = usePhoneCall(number);
  return (
    <>
      <Button icon="call" label={`Call ${number}`} onPress={startCall} />
      <FieldError message={error} />
    </>
  );
};

/** `emergencyNumber` is undefined in a region that has no entry in helplines.json. */
const DangerSignsCard = ({ emergencyNumber }) => (
  <Card>
    <AppText variant="heading" role="heading">
      In an emergency
    </AppText>
    {emergencyNumber ? (
      <EmergencyCallButton number={emergencyNumber} />
    ) : (
      <AppText variant="bodyBold" color="primary">
        Call your local emergency number. In the EU it is 112.
      </AppText>
    )}
    <Stack gap="xs">
      <AppText variant="bodyBold">Call straight away for any of these:</AppText>
      {DANGER_SIGNS.map((sign) => (
        <Stack key={sign} isRow gap="sm" style={styles.sign}>
          <AppText variant="bodyBold" color="primary" aria-hidden>
            •
          </AppText>
          <AppText style={styles.signText}>{sign}</AppText>
        </Stack>
      ))}
    </Stack>
    <AppText variant="small">
      These can begin within hours of the last drink, or as late as ten days
      after it.
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  sign: { alignItems: "flex-start" },
  signText: { flex: 1 },
});

export default DangerSignsCard;
