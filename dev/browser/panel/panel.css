/* Closed, the panel is a tab inside the page's left gutter. */
#dev-panel {
  position: fixed;
  top: 72px;
  left: 0;
  z-index: 10000;
  border-radius: 0 8px 8px 0;
  background: #312e81;
  color: #fff;
  font:
    13px system-ui,
    sans-serif;
}
#dev-panel summary {
  padding: 12px 0;
  line-height: 16px;
  list-style: none;
  writing-mode: vertical-rl;
  cursor: pointer;
}
#dev-panel[open] {
  width: 260px;
  max-height: calc(100vh - 96px);
  padding: 0 12px 12px;
  overflow: auto;
}
#dev-panel[open] summary {
  text-align: right;
  writing-mode: horizontal-tb;
}
#dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 6px 0;
}
#dev-panel label > * {
  box-sizing: border-box;
  width: 130px;
  height: 28px;
}
#dev-panel button {
  width: 100%;
  height: 30px;
  margin-top: 6px;
}
