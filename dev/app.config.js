const { expo: productionConfig } = require("../app.json");

// Expo resolves relative paths from the project root, which here is one directory deeper.
module.exports = JSON.parse(JSON.stringify(productionConfig), (_key, value) =>
  typeof value === "string" && value.startsWith("./") ? `.${value}` : value,
);
