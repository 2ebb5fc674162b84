import { logThreeMessage } from "./logThreeMessage";

export { Canvas, useFrame, useThree } from "@react-three/fiber/native";

// fiber's native entry requires three; an import would bundle a second copy.
const three: typeof import("three") = require("three");
three.setConsoleFunction(logThreeMessage);
