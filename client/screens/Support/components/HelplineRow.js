import { ListRow } from "../../../components";
import { callNumber } from "../callNumber";

const HelplineRow = ({ helpline: { name, number, description } }) => (
  <ListRow
    icon="call"
    color="secondary"
    title={name}
    value={number}
    description={description}
    label={`Call ${name}, ${number}. ${description}`}
    onPress={() => callNumber(number)}
  />
);

export default HelplineRow;
