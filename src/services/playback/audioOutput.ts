/** A gapless queue of mono chunks at SAMPLE_RATE. The first chunk starts playback. */
export interface AudioStream {
  enqueue(samples: Int16Array): void;
  /** Read from the audio clock. */
  getPositionSeconds(): number;
  close(): void;
}

export interface AudioStreamListener {
  /** The system paused playback, for example for a call. */
  onInterrupted(): void;
  onError(): void;
}

export interface AudioOutput {
  openStream(listener: AudioStreamListener): Promise<AudioStream>;
}
