declare module '@cornerstonejs/codec-openjph/wasmjs' {
  interface Size {
    width: number;
    height: number;
  }

  /** The buffers are views of WebAssembly memory, valid until the next call. */
  interface HTJ2KDecoder {
    getEncodedBuffer(byteLength: number): Uint8Array;
    decodeSubResolution(decompositionLevel: number): void;
    getLastErrorMessage(): string;
    calculateSizeAtDecompositionLevel(decompositionLevel: number): Size;
    getDecodedBuffer(): Uint8Array;
  }

  export default function loadOpenJph(options: {
    locateFile?: () => string;
    print(line: string): void;
  }): Promise<{ HTJ2KDecoder: new () => HTJ2KDecoder }>;
}
