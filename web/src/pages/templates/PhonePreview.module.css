.frame {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 336px;
  height: min(680px, 100dvh - 160px);
  overflow: hidden;
  border-radius: 32px;
}

.content {
  overflow-y: auto;
  overflow-wrap: anywhere;
}
