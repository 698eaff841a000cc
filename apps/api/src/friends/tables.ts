export interface FriendTables {
  /** A pair has at most one row that is not `declined`. A declined row blocks a new request. */
  friendships: {
    requesterId: string;
    addresseeId: string;
    status: 'pending' | 'accepted' | 'declined';
    createdAt: Date;
    respondedAt: Date | null;
  };
  positions: {
    userId: string;
    resortId: string;
    lat: number;
    lon: number;
    recordedAt: Date;
  };
}
