<form class="actions" action="{% url 'share-search' %}">
  <label for="code">Address code</label>
  <input id="code" name="code" value="{{ query }}" required maxlength="64" autocapitalize="characters" autocomplete="off" autocorrect="off" spellcheck="false" enterkeyhint="search">
  <button class="button primary">Find address</button>
</form>
