import { setConsoleFunction } from "three";
import { logThreeMessage } from "./logThreeMessage";

export { Canvas, useFrame, useThree } from "@react-three/fiber";

setConsoleFunction(logThreeMessage);
