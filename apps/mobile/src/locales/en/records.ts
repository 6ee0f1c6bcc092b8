export const records = {
  notOnDevice: "Not on this device",
};
