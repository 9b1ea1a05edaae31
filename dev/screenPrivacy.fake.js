export const createScreenPrivacyFake = () => {
  const fake = {
    isProtected: false,
    setProtection: async (isEnabled) => {
      fake.isProtected = isEnabled;
    },
  };
  return fake;
};
