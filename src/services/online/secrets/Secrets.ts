/** Where tokens are kept. Nothing else may hold one. */
export interface Secrets {
  read(key: string): Promise<string | null>;
  write(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}
