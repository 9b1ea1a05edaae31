import { formatNumber } from "../utils/format";
import Stat from "./Stat";

const CountStat = ({ count, singular, plural }) => (
  <Stat value={formatNumber(count)} label={count === 1 ? singular : plural} />
);

export default CountStat;
