export interface PhotoTables {
  photos: {
    id: string;
    sessionId: string;
    lat: number | null;
    lon: number | null;
    takenAt: Date;
    remoteKey: string;
  };
  photoTombstones: {
    userId: string;
    id: string;
  };
}
