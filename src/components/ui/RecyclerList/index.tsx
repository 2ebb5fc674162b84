export { FlashList as RecyclerList } from "@shopify/flash-list";
