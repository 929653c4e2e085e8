.notification {
  position: absolute;
  inset: 48px 10px auto;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border-radius: 20px;
  background: #3a3d43;
  box-shadow: 0 8px 24px #0008;
  animation: show-notification 7s forwards;
}

.notification span {
  display: grid;
}

.notification small {
  display: -webkit-box;
  overflow: hidden;
  color: #e4e5e8;
  font-size: 13px;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

@keyframes show-notification {
  0%,
  100% {
    transform: translateY(-160px);
  }

  4%,
  96% {
    transform: none;
  }
}

.share-scrim {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  background: #0009;
}

.share-sheet {
  display: grid;
  gap: 14px;
  padding: 20px 20px 40px;
  border-radius: 20px 20px 0 0;
  background: var(--background);
}

.mail {
  display: flex;
  flex-direction: column;
  width: 620px;
  height: 680px;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: var(--background);
}

.mail::backdrop {
  background: #000a;
}

.mail header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.mail header,
.mail p,
.mail pre {
  padding: 16px;
}

.mail header div {
  display: grid;
}

.mail iframe {
  flex: 1;
  border: 0;
  background: #fff;
  color-scheme: light;
}
