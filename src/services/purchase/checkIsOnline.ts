import { getNetworkStateAsync } from "expo-network";

export async function checkIsOnline(): Promise<boolean> {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync();
  return isConnected === true && isInternetReachable !== false;
}
