export interface BackButtonService {
  /** Runs `listener` instead of Android's back navigation, until the returned function is called. */
  interceptPresses(listener: () => void): () => void;
}
