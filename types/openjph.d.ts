declare module '@cornerstonejs/codec-openjph/wasmjs' {
  interface Size {
    width: number;
    height: number;
  }

  interface FrameInfo extends Size {
    bitsPerSample: number;
    componentCount: number;
    isSigned: boolean;
    isUsingColorTransform: boolean;
  }

  // The buffers of both classes are views of WebAssembly memory, valid until the next call.

  interface HTJ2KDecoder {
    getEncodedBuffer(byteLength: number): Uint8Array;
    decodeSubResolution(decompositionLevel: number): void;
    getLastErrorMessage(): string;
    calculateSizeAtDecompositionLevel(decompositionLevel: number): Size;
    getDecodedBuffer(): Uint8Array;
    delete(): void;
  }

  interface HTJ2KEncoder {
    getDecodedBuffer(frameInfo: FrameInfo): Uint8Array;
    setQuality(isLossless: boolean, quantizationStep: number): void;
    setDecompositions(count: number): void;
    setProgressionOrder(order: number): void;
    setTilePartDivisionsAtResolutions(isEnabled: boolean): void;
    encode(): void;
    getEncodedBuffer(): Uint8Array;
    delete(): void;
  }

  export default function loadOpenJph(options: {
    locateFile?: () => string;
    print(line: string): void;
  }): Promise<{ HTJ2KDecoder: new () => HTJ2KDecoder; HTJ2KEncoder: new () => HTJ2KEncoder }>;
}
