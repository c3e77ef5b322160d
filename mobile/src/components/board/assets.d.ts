// Metro turns an imported asset into the number by which the app finds it.
declare module '*.otf' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
