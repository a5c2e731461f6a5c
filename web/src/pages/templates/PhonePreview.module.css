.frame {
  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(288px, 26vw, 360px);
  height: min(680px, 100dvh - 160px);
  overflow: hidden;
  border-radius: 32px;
}

.content {
  overflow-y: auto;
  overflow-wrap: anywhere;
}
