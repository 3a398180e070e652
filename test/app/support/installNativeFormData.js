import NativeFormData from 'react-native/Libraries/Network/FormData';

// Node's own FormData would turn a `{ uri }` file part into text. Import this module first,
// because axios reads the global when it loads.
globalThis.FormData = NativeFormData;
