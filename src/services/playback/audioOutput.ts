/** A gapless queue of mono chunks at SAMPLE_RATE. Samples are counted from the first chunk's start. */
export interface AudioStream {
  enqueue(samples: Int16Array): void;
  /** Starts the queued chunks, or resumes after an underrun. Does nothing while they play. */
  play(): void;
  /** Removes the chunks that start at or after `startSample`. None of them may have begun. */
  discardFrom(startSample: number): void;
  /** Reads the audio clock, which stands still during an underrun. The call may block. */
  countPlayedSamples(): number;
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
