export interface PlayerStatus {
	positionMs: number;
	isPlaying: boolean;
	/** The file ended or could not be played. */
	isFinished: boolean;
}

export interface AudioPlayer {
	play(): void;
	pause(): void;
	seekTo(positionMs: number): Promise<void>;
	setRate(rate: number): void;
	release(): void;
}

export interface AudioPlayerService {
	createPlayer(uri: string, onStatus: (status: PlayerStatus) => void): Promise<AudioPlayer>;
}
