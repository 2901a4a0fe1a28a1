.account-chooser {
  box-sizing: border-box;
  width: 360px;
  padding: 24px 0 8px;
  border: 0;
  border-radius: 22px;
  color-scheme: light dark;
  background: light-dark(#fff, #2e3035);
  font:
    15px/1.4 Inter-Regular,
    sans-serif;

  &::backdrop {
    background: #0b0c0f99;
  }
  h2 {
    margin: 0 24px 4px;
    font:
      20px Inter-Bold,
      sans-serif;
  }
  p {
    margin: 0 24px 16px;
  }
  p,
  small {
    display: block;
    color: light-dark(#61646c, #a2a5ad);
    font-size: 13px;
  }
  strong,
  .avatar,
  .cancel {
    font-family: Inter-SemiBold, sans-serif;
    font-weight: normal;
  }
  button {
    width: 100%;
    min-height: 48px;
    padding: 12px 24px;
    border: 0;
    border-top: 1px solid light-dark(#e3e4e8, #393b41);
    background: none;
    font: inherit;
    cursor: pointer;
  }
  .account {
    display: flex;
    align-items: center;
    gap: 14px;
    text-align: left;
  }
  .account:hover {
    background: light-dark(#f1f2f6, #27282c);
  }
  .avatar {
    display: grid;
    flex: none;
    place-items: center;
    width: 40px;
    height: 40px;
    border-radius: 50%;
    background: light-dark(#e7f0fe, #14294a);
  }
  .avatar,
  .cancel {
    color: light-dark(#0761e0, #5aa4ff);
  }
}
