import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, NoticeCard } from "../../../components";
import prompts from "../../../content/journalPrompts.json";

const PromptPicker = ({ onUsePrompt }) => {
  const [promptIndex, setPromptIndex] = useState(null);

  if (promptIndex === null) {
    return (
      <Button
        variant="text"
        color="primary"
        icon="bulb-outline"
        label="Give me a prompt"
        onPress={() =>
          setPromptIndex(Math.floor(Math.random() * prompts.length))
        }
        style={styles.opener}
      />
    );
  }

  const handleUse = () => {
    onUsePrompt(prompts[promptIndex]);
    setPromptIndex(null);
  };

  return (
    <NoticeCard
      icon="bulb-outline"
      color="primary"
      title={prompts[promptIndex]}
    >
      <Button
        variant="text"
        label="Another"
        accessibilityLabel="Another prompt"
        onPress={() => setPromptIndex((promptIndex + 1) % prompts.length)}
      />
      <Button variant="tonal" isCompact label="Use this" onPress={handleUse} />
    </NoticeCard>
  );
};

const styles = StyleSheet.create({
  opener: { alignSelf: "flex-start", paddingHorizontal: 0 },
});

export default PromptPicker;
