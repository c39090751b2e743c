<p style="margin:20px 0;padding:20px 8px;background:#0B1F4B;border-radius:12px;color:#FFFFFF;text-align:center;
  font:700 30px/36px 'JetBrains Mono',Menlo,Consolas,monospace;letter-spacing:3px">{{ code }}</p>
