export const encodeJson = (value) => new TextEncoder().encode(JSON.stringify(value));
export const decodeJson = (bytes) => JSON.parse(new TextDecoder().decode(bytes));
