const DeleteDataSection = () => null;

export default DeleteDataSection;
