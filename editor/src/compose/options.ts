export interface ComposeOptions {
  seed: number;
  workers: number;
  /** Keeps finished work, so that a stopped run can be taken up again. */
  workDir: string;
}
