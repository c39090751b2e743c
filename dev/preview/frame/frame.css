.frame {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e9ecf1;
  color: #3b4250;
  font: 13px PretendardStd-SemiBold;
}

.frame iframe {
  width: 390px;
  height: min(844px, 100% - 40px);
  border: 8px solid #14181f;
  border-radius: 48px;
  background: white;
  box-shadow: 0 16px 48px rgb(20 24 31 / 20%);
}

.frame aside {
  display: grid;
  gap: 14px;
  width: 200px;
  max-height: 100%;
  overflow-y: auto;
}

.frame h1 {
  margin: 0;
  font: 18px PretendardStd-Bold;
}

.frame label {
  display: grid;
  gap: 4px;
}

.frame select,
.frame button {
  height: 36px;
  padding: 0 8px;
  border: 1px solid #cfd4dd;
  border-radius: 8px;
  background: white;
  font: 14px PretendardStd-Medium;
}
