import { Button } from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { requestWidgetPlacement } from "../../../stores/widgetStore";
import { showErrorToast } from "../../../utils/toast";

const UNSUPPORTED_MESSAGE =
  "This phone can't add it from here. Follow the steps instead.";

const AddWidgetButton = () => {
  const [handlePress] = useAsyncAction(async () => {
    const isPromptShown = await requestWidgetPlacement();
    if (!isPromptShown) {
      showErrorToast(UNSUPPORTED_MESSAGE);
    }
  }, UNSUPPORTED_MESSAGE);
  return <Button icon="add" label="Add it for me" onPress={handlePress} />;
};

export default AddWidgetButton;
