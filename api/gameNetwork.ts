import type { Deal } from '@/engine/challenges';
import type { BoardId } from '@/engine/modes';

export interface Player {
  id: string;
  name: string;
}

export interface Standing {
  rank: number;
  player: Player;
  score: number;
}

export interface Board {
  /** Best first. */
  top: Standing[];
  own: Standing | null;
}

/** A match as the signed-in player sees it. A score is null until that turn has been played. */
export interface Match extends Deal {
  id: string;
  opponent: Player;
  ownScore: number | null;
  opponentScore: number | null;
}

/** The platform's game network. A call that cannot reach it rejects. See docs/adapters.md. */
export interface GameNetwork {
  /** False where the network has no turn-based matches, as on Play Games. */
  readonly supportsMatches: boolean;
  /** Shows nothing to the player, and works offline. */
  currentPlayer(): Promise<Player | null>;
  /** Null when the player declines. */
  signIn(): Promise<Player | null>;
  submitScore(boardId: BoardId, score: number): Promise<void>;
  getBoard(boardId: BoardId): Promise<Board>;
  /** Opens the network's own friend picker. Null when the player closes it. */
  inviteMatch(deal: Deal): Promise<Match | null>;
  listMatches(): Promise<Match[]>;
  /** A repeat is accepted and changes nothing: the first score stands. */
  submitTurn(matchId: string, score: number): Promise<void>;
}
