/** `avatar` and `banner` are open to the whole school; the others follow their target. */
export type UploadUseKind = 'message' | 'post' | 'avatar' | 'banner';

export interface UploadTables {
  uploads: { id: string; schoolId: string; ownerId: string; createdAt: number };
  upload_uses: { uploadId: string; kind: UploadUseKind; targetId: string };
}
