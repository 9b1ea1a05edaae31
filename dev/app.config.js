const {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  backgroundColor,
} = require("../client/app.config");

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  platforms: ["ios", "android", "web"],
};
