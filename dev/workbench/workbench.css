.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 0 16px;
  background: #cbd5e1;
  color: #0f2236;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.phone {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0f2236;
  border-radius: 36px;
  background: #0f2236;
  box-shadow: 0 20px 50px #0f223640;
}
.panel {
  width: 400px;
  max-height: calc(100vh - 28px);
  padding: 24px;
  overflow-y: auto;
  border-radius: 20px;
  background: #fff;
}
.panel h1 {
  font-size: 22px;
  font-weight: 700;
}
.panel p {
  color: #52667c;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 16px;
}
.panel legend {
  margin-bottom: 6px;
  font-weight: 600;
}
.panel button,
.panel a {
  padding: 7px 12px;
  border-radius: 10px;
  background: #e3eefa;
  color: #1463b8;
  font-weight: 500;
}
.panel button[aria-pressed="true"] {
  background: #1463b8;
  color: #fff;
}
