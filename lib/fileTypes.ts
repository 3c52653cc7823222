export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}
