const ProfileSection = () => null;

export default ProfileSection;
