export function FakeVideoThumbnail({ uri }: { uri: string }) {
  return (
    <video
      src={uri}
      muted
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
