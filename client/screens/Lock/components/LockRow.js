const LockRow = () => null;

export default LockRow;
