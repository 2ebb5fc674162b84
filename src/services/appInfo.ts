import appConfig from "../../app.json";

export { default as APP_ICON } from "../../assets/images/icon.png";
export const APP_VERSION: string = appConfig.expo.version;
