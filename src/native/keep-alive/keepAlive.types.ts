/** What Android shows while the app runs behind a locked screen. */
export interface Notice {
  title: string;
  text: string;
}

export interface Waker {
  start(notice: Notice): Promise<void>;
  stop(): Promise<void>;
}
