const ShortcutSection = () => null;

export default ShortcutSection;
