import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "@/platform/types";

export const keyValue: KeyValueStore = AsyncStorage;
