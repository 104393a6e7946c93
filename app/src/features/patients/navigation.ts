export {};

declare module '../../runtime/navigation' {
  interface ScreenParams {
    CorrectPatient: { patientId: string };
  }
}
