// Mocks of the native modules. They keep their state in a `phone`, which outlives a restart.
import { receiptFor } from "../../dev/institute/purchases/receipt";

export function createPhone() {
  return {
    isConnected: true,
    rows: new Map(),
    files: new Map(),
    unfinishedPurchases: new Set(),
    backgroundTasks: new Map(),
  };
}

function createAsyncStorage({ rows }) {
  return {
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
  };
}

function createFileSystem({ files }) {
  const joinUri = (parts) =>
    parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");

  class Directory {
    constructor(...parts) {
      this.uri = `${joinUri(parts)}/`;
    }
    get exists() {
      return listFiles(this.uri.slice(0, -1)).length > 0;
    }
    create() {}
  }

  class File {
    static async downloadFileAsync(url, target, { signal }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`status: ${response.status}`);
      target.write(new Uint8Array(await response.arrayBuffer()));
    }
    constructor(...parts) {
      this.uri = joinUri(parts);
    }
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      return files.get(this.uri).length;
    }
    get parentDirectory() {
      return new Directory(this.uri.replace(/[^/]+$/, ""));
    }
    async bytes() {
      return files.get(this.uri);
    }
    write(bytes) {
      files.set(this.uri, bytes);
    }
    delete() {
      files.delete(this.uri);
    }
    async move(target) {
      target.write(files.get(this.uri));
      this.delete();
      this.uri = target.uri;
    }
  }

  const Paths = {
    document: new Directory("file:///app/Documents"),
    cache: new Directory("file:///app/Caches"),
    availableDiskSpace: 5e9,
  };
  return { Directory, File, Paths };
}

function createLegacyFileSystem({ files }) {
  const listFiles = (uri) =>
    [...files.keys()].filter((key) =>
      `${key}/`.startsWith(`${uri.replace(/\/$/, "")}/`),
    );
  return {
    getInfoAsync: async (uri) => ({
      exists: files.has(uri),
      size: files.get(uri)?.length,
    }),
    deleteAsync: async (uri) =>
      listFiles(uri).forEach((key) => files.delete(key)),
  };
}

function createAppStore({ unfinishedPurchases }, platform) {
  const listPurchases = async () => [...unfinishedPurchases];
  let onPurchase;
  return {
    ErrorCode: {},
    initConnection: async () => true,
    purchaseUpdatedListener: (listener) => (onPurchase = listener),
    purchaseErrorListener: () => undefined,
    fetchProducts: async ({ skus }) =>
      skus.map((id) => ({ id, displayPrice: "CHF 5.00" })),
    async requestPurchase({ request }) {
      const productId =
        platform === "ios" ? request.apple.sku : request.google.skus[0];
      const purchase = {
        productId,
        transactionId: "order-1",
        purchaseToken: receiptFor("order-1", productId),
        purchaseState: "purchased",
      };
      unfinishedPurchases.add(purchase);
      onPurchase(purchase);
    },
    [platform === "ios"
      ? "getPendingTransactionsIOS"
      : "getAvailablePurchases"]: listPurchases,
    finishTransaction: async ({ purchase, isConsumable }) =>
      isConsumable && unfinishedPurchases.delete(purchase),
  };
}

export function mockNativeModules(phone, platform) {
  const factories = {
    "@react-native-async-storage/async-storage": () =>
      createAsyncStorage(phone),
    "@react-native-community/netinfo": () => ({
      configure: () => undefined,
      addEventListener: (listener) =>
        listener({ isConnected: phone.isConnected }),
    }),
    "expo-background-task": () => ({
      BackgroundTaskResult: { Success: "success", Failed: "failed" },
      registerTaskAsync: async () => undefined,
    }),
    "expo-constants": () => ({
      expoConfig: { extra: { hasMapKey: { [platform]: true } } },
    }),
    "expo-file-system": () => createFileSystem(phone),
    "expo-file-system/legacy": () => createLegacyFileSystem(phone),
    "expo-iap": () => createAppStore(phone, platform),
    "expo-location": () => ({
      PermissionStatus: { UNDETERMINED: "undetermined" },
      getForegroundPermissionsAsync: async () => ({ status: "undetermined" }),
    }),
    "expo-task-manager": () => ({
      defineTask: (name, task) => phone.backgroundTasks.set(name, task),
    }),
    "react-native-maps": () => ({
      __esModule: true,
      default: "MapView",
      ...Object.fromEntries(
        ["Circle", "Marker", "Polygon", "Polyline", "UrlTile"].map((name) => [
          name,
          name,
        ]),
      ),
    }),
  };
  for (const [name, factory] of Object.entries(factories))
    jest.doMock(name, factory);
}
