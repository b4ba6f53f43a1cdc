/** `undetermined` means that the system would still show its prompt. */
export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface PushMessage {
  /** Whatever the backend put in the notification, if anything. */
  data: unknown;
  receivedAt: number;
}

export interface PushListener {
  onReceived(message: PushMessage): void;
  /** Also called for the tap that started the app. */
  onOpened(message: PushMessage): void;
  onToken(token: string): void;
}

export interface PushService {
  permissionStatus(): Promise<PushPermission>;
  /** Android lists the notifications under `channelName` in its settings. */
  requestPermission(channelName: string): Promise<PushPermission>;
  /** The device's token, or null when none can be had. It never hangs. */
  register(): Promise<string | null>;
  unregister(): Promise<void>;
  /** Returns the function that stops listening. */
  listen(listener: PushListener): () => void;
}
