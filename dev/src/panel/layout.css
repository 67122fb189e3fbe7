.panel {
  display: grid;
  /* The side columns shrink until two phones, 800px, fit between them. */
  --side-width: clamp(240px, 50vw - 400px, 300px);
  grid-template: auto minmax(0, 1fr) / var(--side-width) minmax(0, 1fr) var(
      --side-width
    );
  height: 100%;
  background: var(--page);
  > header {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    align-items: center;
    gap: 10px;
    padding: 10px 16px;
    border-bottom: 1px solid var(--border);
    background: var(--card);
    img {
      width: 32px;
    }
    h1 {
      flex: auto;
      font-size: 18px;
    }
  }
  > aside {
    display: flex;
    flex-direction: column;
    gap: 20px;
    padding: 16px;
    overflow-y: auto;
  }
  .last {
    margin-top: auto;
  }
  > main {
    display: flex;
    align-items: safe center;
    justify-content: safe center;
    gap: 16px;
    padding: 16px;
    overflow: auto;
    background: var(--stage);
  }
}

@media (width < 1000px) {
  .panel {
    display: block;
    overflow-y: auto;
    > main {
      height: 100%;
    }
  }
}

.phone {
  display: flex;
  flex: 0 1 406px;
  flex-direction: column;
  min-width: 376px;
  height: clamp(600px, 100%, 860px);
  padding: 0 8px 8px;
  border-radius: 32px;
  background: #0b1120;
  box-shadow:
    0 0 0 1px #334155,
    0 12px 24px #0f172a29;
  &.selected:not(:only-child) {
    outline: 3px solid var(--primary);
    outline-offset: 2px;
  }
  iframe {
    flex: 1;
    width: 100%;
    border: 0;
    border-radius: 12px 12px 24px 24px;
    background: var(--page);
  }
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 36px;
  padding: 0 18px;
  color: #f8fafc;
  strong {
    flex: 1;
  }
}

.home {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 56px max(16px, 50% - 220px) 40px;
  overflow-y: auto;
  background: linear-gradient(#1e3a8a, #0f172a);
  h1,
  p,
  .launcher {
    color: #f8fafc;
    text-align: center;
  }
  h1 {
    font-size: 22px;
    font-weight: 500;
  }
  .launcher {
    flex-direction: column;
    margin: auto auto 0;
  }
  img {
    width: 64px;
    border-radius: 14px;
    box-shadow: 0 0 0 1px #ffffff40;
  }
}
