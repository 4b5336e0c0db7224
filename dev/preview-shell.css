.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  background: #8a938f;
  color: #eef2ec;
  font:
    14px system-ui,
    sans-serif;
}
.shell iframe {
  width: 390px;
  height: min(844px, 96dvh);
  border: 0;
  border-radius: 24px;
}
.simulator {
  box-sizing: border-box;
  width: 340px;
  max-height: 96dvh;
  overflow: auto;
  padding: 0 16px;
  border-radius: 18px;
  background: #12312a;
  accent-color: #ff8f52;
}
.simulator summary {
  padding: 12px 0;
  font-weight: 600;
  cursor: pointer;
}
.simulator label {
  display: grid;
  grid-template-columns: 1fr 150px;
  align-items: center;
  min-height: 36px;
}
@media (max-width: 780px) {
  .shell {
    flex-direction: column;
    gap: 0;
  }
  .shell iframe {
    flex: 1;
    width: 100%;
    min-height: 0;
    border-radius: 0;
  }
  .simulator {
    width: 100%;
    max-height: 35dvh;
    border-radius: 0;
  }
}
/* A phone draws no focus ring around the app's text fields. */
:is(input, textarea):not(.simulator *) {
  outline: none;
}
