export interface VideoFile {
  name: string;
  uri: string;
}

/** Videos are played from where they lie, and never copied. */
export interface VideoFiles {
  /** What the picker asks for. A folder gives every video in it. */
  picks: 'file' | 'folder';
  /** Empty if the user backs out. */
  pick(): Promise<VideoFile[]>;
  canReach(uri: string): boolean;
}

export interface VideoServices {
  videos: VideoFiles;
}
