declare module 'zxing-wasm/reader/zxing_reader.wasm' {
  const asset: string;
  export default asset;
}
